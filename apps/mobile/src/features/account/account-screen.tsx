import { t } from '@lingui/core/macro';
import { profile, saveProfile, setSignInAddress } from '@tto/model/api/account';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { account, useSession, useUser } from '@/data/account';
import { useTask } from '@/data/use-task';
import { EditorScreen } from '@/features/forms/editor-screen';
import { EMAIL_KEYS, Input } from '@/features/forms/fields';
import { PhoneInput } from '@/features/forms/phone-input';
import { useEditor } from '@/features/forms/use-editor';
import { EmailProof } from '@/features/sign-in/email-proof';
import { push } from '@/platform/push';
import { Card, Section } from '@/ui/card';
import { LogOutIcon, MailIcon, MonitorSmartphoneIcon, TrashIcon } from '@/ui/icons';
import { confirm, toast } from '@/ui/messages';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { FieldNote } from '@/ui/text-field';
import { PairingSheet } from './pairing-sheet';
import { SignedInDevices } from './signed-in-devices';

export function AccountScreen(): ReactNode {
  const session = useSession();
  const editor = useEditor({
    schema: profile,
    read: () => {
      const { displayName, phone, email } = session.state.user;
      return { displayName, phone, email };
    },
    save: async (body) => session.setUser(await session.api.call(saveProfile, { body })),
  });
  return (
    <EditorScreen
      editor={editor}
      title={t`Account`}
      subtitle={t`Everyone in your tours sees these details.`}
      parent={{ label: t`Back`, href: '/my-tours' }}
    >
      <Input
        label={t`Name`}
        field={editor.field('displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <PhoneInput field={editor.field('phone')} />
      <Input label={t`Email`} field={editor.field('email')} {...EMAIL_KEYS} />
      <SigningIn />
      <SignedInDevices />
      <Leaving />
    </EditorScreen>
  );
}

function SigningIn(): ReactNode {
  const session = useSession();
  const { signInEmail } = useUser();
  const [sheet, setSheet] = useState<'address' | 'pairing'>();
  const close = (): void => setSheet(undefined);

  async function setAddress(body: { email: string; code: string }): Promise<void> {
    session.setUser(await session.api.call(setSignInAddress, { body }));
    close();
    toast(t`You can now sign in with that address`);
  }

  return (
    <Section title={t`Signing in`}>
      <Card>
        <Row
          icon={MailIcon}
          title={signInEmail ? t`Change sign-in address` : t`Add a sign-in address`}
          subtitle={signInEmail ?? t`So that you can get back in if you lose this device`}
          onPress={() => setSheet('address')}
        />
        <Row
          icon={MonitorSmartphoneIcon}
          title={t`Sign in another device`}
          onPress={() => setSheet('pairing')}
        />
      </Card>
      {sheet === 'pairing' && <PairingSheet onClose={close} />}
      {sheet === 'address' && (
        <Sheet title={t`Sign-in address`} onClose={close}>
          <EmailProof api={session.api} action={t`Use this address`} submit={setAddress} />
        </Sheet>
      )}
    </Section>
  );
}

function Leaving(): ReactNode {
  const { signInEmail } = useUser();
  const deletion = useTask();

  async function signOut(): Promise<void> {
    const message = signInEmail
      ? t`Your tours are removed from this device until you sign in again.`
      : t`This account has no sign-in address. Unless it is signed in on another device, you will not get back in without a new link from your tour manager. Add an address first.`;
    if (
      !(await confirm({
        title: t`Sign out?`,
        message,
        confirmLabel: t`Sign out`,
        danger: !signInEmail,
      }))
    )
      return;
    router.dismissTo('/');
    await Promise.allSettled([account.signOut(), push.unsubscribe()]);
  }

  async function deleteAccount(): Promise<void> {
    const message = t`You leave all your tours, and your name, phone and email are erased from them. Tours that nobody else has joined are deleted. This cannot be undone.`;
    if (
      !(await confirm({
        title: t`Delete your account?`,
        message,
        confirmLabel: t`Delete account`,
        danger: true,
      }))
    )
      return;
    await deletion.run(() => account.deleteAccount().then(() => router.replace('/')));
  }

  return (
    <>
      <Card>
        <Row icon={LogOutIcon} title={t`Sign out`} onPress={signOut} />
        <Row icon={TrashIcon} tone="bad" title={t`Delete account`} onPress={deleteAccount} />
      </Card>
      <FieldNote error={deletion.error} />
    </>
  );
}
