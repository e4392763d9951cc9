import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { shareLink } from '@/platform/share';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { copy } from '@/ui/copyable-text';
import { CopyIcon, ShareIcon } from '@/ui/icons';
import { Line } from '@/ui/layout';
import { QrCode } from '@/ui/qr-code';
import { Text } from '@/ui/text';

export function LoopbackBanner(): ReactNode {
  return (
    <Banner
      kind="warning"
      text={t`Only this computer can reach the server, so links will not open on phones yet. To let phones on the same wifi in, start it with “npm start -- --wifi” or “tto --wifi”.`}
    />
  );
}

export function SharedLink({ url }: { url: string }): ReactNode {
  return (
    <>
      <QrCode text={url} label={t`QR code of the link`} />
      <Text variant="small" tone="muted" centred selectable>
        {url}
      </Text>
      <Line wrap>
        <Button grow label={t`Copy link`} icon={CopyIcon} onPress={() => copy(url)} />
        {shareLink && (
          <Button grow label={t`Share`} icon={ShareIcon} onPress={() => shareLink?.(url)} />
        )}
      </Line>
    </>
  );
}
