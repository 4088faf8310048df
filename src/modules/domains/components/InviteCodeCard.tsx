import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import { regenerateInviteCode, type Domain } from '../../../api/domains';
import { useAccount } from '../../../api/scope';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { copyText } from '../../../hooks/clipboard';
import { showErrorToast } from '../../../hooks/toast';
import { createStyles, radius, spacing } from '../../../theme';
import { useConfirmedRequest } from '../useConfirmedRequest';

export function InviteCodeCard({ domain }: { domain: Domain }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const account = useAccount();
  const { id, name, inviteCode = '' } = domain;
  const shareMessage = t('administration.invite.shareMessage', { name, inviteCode });
  const regeneration = useConfirmedRequest({
    confirmation: {
      title: t('administration.invite.regenerateTitle'),
      message: t('administration.invite.regenerateMessage', { inviteCode }),
      confirmLabel: t('administration.invite.regenerateConfirm'),
    },
    sendRequest: () => regenerateInviteCode(account, id),
    successMessage: t('administration.invite.regenerated'),
  });

  return (
    <Card isPadded>
      <View style={styles.heading}>
        <Text role="heading" variant="headline">
          {t('domains.inviteCode')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('administration.invite.hint', { name })}
        </Text>
      </View>
      <View style={styles.codeFrame}>
        <Text variant="largeTitle" isCentered isTabular selectable style={styles.code}>
          {inviteCode}
        </Text>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('administration.invite.copy')}
          onPress={() => copyText(inviteCode, t('administration.invite.copied'))}
        />
        <Button
          icon="share-outline"
          label={t('administration.invite.share')}
          onPress={() => Share.share({ message: shareMessage }).catch(showErrorToast)}
        />
      </ButtonRow>
      <Button
        {...regeneration}
        variant="text"
        icon="refresh"
        label={t('administration.invite.regenerate')}
        style={styles.regenerate}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  heading: { gap: 2 },
  codeFrame: {
    paddingVertical: spacing.lg,
    borderRadius: radius.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
  code: { letterSpacing: 4 },
  regenerate: { marginVertical: -spacing.sm },
}));
