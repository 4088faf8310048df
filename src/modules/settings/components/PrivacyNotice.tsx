import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

export function PrivacyNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded>
      <View style={styles.statement}>
        <Icon name="eye-outline" />
        <Text style={styles.text}>{t('settings.privacy.counts')}</Text>
      </View>
      <View style={styles.statement}>
        <Icon name="shield-checkmark-outline" />
        <Text style={styles.text}>{t('settings.privacy.tracking')}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
