import { mdiLogout } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Dialog } from '../../components/common';
import { useIdentity } from '../../hooks/useIdentity';
import { signOut } from '../../location/signOut';
import { spacing } from '../../theme';
import { errorText } from '../../utils/errorText';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('auth');
  const { role } = useIdentity().staff;
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error } = useMutation({ mutationFn: () => signOut() });
  const label = t('account.signOut');
  return (
    <>
      <Button
        variant="danger"
        icon={mdiLogout}
        label={label}
        onPress={() => setAsking(true)}
        style={{ marginTop: spacing.md }}
      />
      <Dialog
        visible={asking}
        icon={mdiLogout}
        title={t('account.signOutTitle')}
        message={t(role === 'technician' ? 'account.signOutTechnician' : 'account.signOutMessage')}
        confirm={{ label, danger: true, busy: isPending, onPress: () => mutate() }}
        onClose={() => setAsking(false)}
      >
        {error && <Banner accent="red" message={errorText(error)} />}
      </Dialog>
    </>
  );
}
