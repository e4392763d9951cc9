/** A number or an address that opens a menu on a single press. */
import { t } from '@lingui/core/macro';
import { formatPhone } from '@tto/model/phone';
import { useState, type ReactNode } from 'react';
import type { Way } from '@/platform/capabilities';
import { Card } from '@/ui/card';
import { copy } from '@/ui/copyable-text';
import { CopyIcon } from '@/ui/icons';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { TARGET } from '@/ui/theme';
import { useWays } from './ways';

function WithMenu({
  name,
  to,
  shown,
  ways,
}: {
  name: string;
  to: string;
  shown: string;
  ways: Way[];
}): ReactNode {
  const [open, setOpen] = useState(false);
  const reach = useWays(name);
  const copying = {
    label: t`Copy`,
    icon: CopyIcon,
    disabled: false,
    onPress: () => copy(to.replace(';ext=', ',')),
  };
  return (
    <>
      <Tappable
        aria-label={shown}
        onPress={() => setOpen(true)}
        style={{ minHeight: TARGET, justifyContent: 'center', maxWidth: '100%' }}
      >
        <Text variant="small" tone="accent" figures>
          {shown}
        </Text>
      </Tappable>
      {open && (
        <Sheet title={shown} onClose={() => setOpen(false)}>
          <Card>
            {[copying, ...ways.map((way) => reach(way, to))].map(
              ({ label, icon, disabled, onPress }) => (
                <Row
                  key={label}
                  title={label}
                  icon={icon}
                  disabled={disabled}
                  onPress={() => {
                    onPress();
                    setOpen(false);
                  }}
                />
              ),
            )}
          </Card>
        </Sheet>
      )}
    </>
  );
}

export function PhoneNumber({ name, phone }: { name: string; phone: string }): ReactNode {
  return <WithMenu name={name} to={phone} shown={formatPhone(phone)} ways={['call', 'sms']} />;
}

export function EmailAddress({ name, email }: { name: string; email: string }): ReactNode {
  return <WithMenu name={name} to={email} shown={email} ways={['email']} />;
}
