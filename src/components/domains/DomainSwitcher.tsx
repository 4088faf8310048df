import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDomains } from '../../api/domains';
import { useCurrentDomain } from '../../contexts/domain';
import { createStyles, sizes, spacing } from '../../theme';
import { getInitials } from '../../utils/text';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DomainRow } from './DomainRow';
import { JoinDomainSheet } from './JoinDomainSheet';

export function DomainSwitcher(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { name } = useCurrentDomain();
  const { data: domains = [] } = useDomains();
  const [openSheet, setOpenSheet] = useState<'switcher' | 'join'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function handleManagePress(): void {
    closeSheet();
    navigation.navigate('Domains');
  }

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={t('domains.switchLabel', { name })}
        onPress={() => setOpenSheet('switcher')}
        style={styles.button}
      >
        <View style={styles.initials}>
          <Text variant="badge" weight="bold" color="header" allowFontScaling={false}>
            {getInitials(name)}
          </Text>
        </View>
        <Text weight="semibold" color="onHeader" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={16} color="onHeader" />
      </Touchable>

      {openSheet === 'switcher' && (
        <Sheet title={t('domains.title')} onClose={closeSheet}>
          <Card>
            {domains.map((domain) => (
              <DomainRow key={domain.id} domain={domain} onPressCurrent={closeSheet} />
            ))}
          </Card>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('domains.joinWithCode')}
              onPress={() => setOpenSheet('join')}
            />
            <Button variant="secondary" label={t('domains.manage')} onPress={handleManagePress} />
          </ButtonRow>
        </Sheet>
      )}
      {openSheet === 'join' && <JoinDomainSheet onClose={closeSheet} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, alignItems: 'flex-start' },
  button: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  initials: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.onHeader,
  },
  name: { flexShrink: 1 },
}));
