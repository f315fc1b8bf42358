import { mdiContentCopy } from '@mdi/js';
import type { Invite } from '@service-tracking/domain/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { serverUrl } from '../../api/serverUrl';
import { useIdentity } from '../../hooks/useIdentity';
import { useRevokeInvite } from '../../hooks/useStaff';
import { spacing } from '../../theme';
import { errorText } from '../../utils/errorText';
import { Banner, Button, copyText, IconButton, Panel, showToast, Text } from '../common';
import { ShareInviteButton } from './ShareInviteButton';

interface Props {
  invite: Invite;
  onRevoked: () => void;
}

export function InviteDetails({ invite: { id, code }, onRevoked }: Props): ReactElement {
  const { t } = useTranslation('staff');
  const { shop } = useIdentity();
  const revoke = useRevokeInvite();
  const link = `${serverUrl}/app/join?code=${encodeURIComponent(code)}`;

  function onSuccess(): void {
    showToast(t('invite.revoked'));
    onRevoked();
  }

  return (
    <>
      <Panel style={styles.codePanel}>
        <Text selectable variant="display" testID="invite-code" style={styles.code}>
          {code}
        </Text>
        <IconButton
          icon={mdiContentCopy}
          label={t('invite.copy')}
          onPress={() => void copyText(code, t('invite.copied'))}
        />
      </Panel>
      <Text tone="muted" style={styles.howTo}>
        {t('invite.howTo')}
      </Text>
      {revoke.error && <Banner accent="red" message={errorText(revoke.error)} />}
      <ShareInviteButton message={t('invite.message', { shop: shop.name, code, link })} />
      <Button
        variant="danger"
        label={t('invite.revoke')}
        busy={revoke.isPending}
        onPress={() => revoke.mutate(id, { onSuccess })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  codePanel: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xl },
  code: { flex: 1, letterSpacing: 2, fontVariant: ['tabular-nums'] },
  howTo: { paddingHorizontal: spacing.xs, marginBottom: spacing.xs },
});
