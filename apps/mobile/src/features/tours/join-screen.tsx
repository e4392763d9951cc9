import { t } from '@lingui/core/macro';
import { typedCode } from '@tto/model/api/account';
import { joinTour } from '@tto/model/api/tours';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/data/account';
import { CODE_KEYS, Prompt } from '@/features/forms/prompt';
import { LinkedServer } from '@/features/sign-in/linked-server';
import { goBack, Screen } from '@/ui/screen';

export function JoinScreen(): ReactNode {
  return (
    <LinkedServer>
      <JoinForm />
    </LinkedServer>
  );
}

function JoinForm(): ReactNode {
  const session = useSession();
  const params = useLocalSearchParams<{ code?: string }>();

  async function join(code: string): Promise<void> {
    const tour = await session.api.call(joinTour, { body: { code } });
    session.addTour(tour);
    router.replace(`/t/${tour.id}`);
  }

  return (
    <Screen
      narrow
      title={t`Join with code`}
      subtitle={t`The team will see your name, phone and email.`}
      back={{ label: t`My tours`, onPress: () => goBack('/my-tours') }}
    >
      <Prompt
        label={t`Invite code`}
        hint={t`Six characters, from your tour manager.`}
        {...CODE_KEYS}
        initial={params.code}
        schema={typedCode}
        action={t`Join`}
        submit={join}
      />
    </Screen>
  );
}
