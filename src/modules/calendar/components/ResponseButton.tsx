import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findResponse, type CalendarEvent } from '../../../api/events/event-queries';
import { buildEventResponse } from '../../../api/events/event-writes';
import { useDomainScope } from '../../../api/scope';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useWrites } from '../../../hooks/useWrites';
import { sizes } from '../../../theme';

const APPEARANCES = {
  accepted: { variant: 'primary', icon: 'checkmark-circle', color: 'success' },
  declined: { variant: 'danger', icon: 'close-circle', color: 'textMuted' },
} as const;

interface ResponseButtonProps {
  event: CalendarEvent;
  response: keyof typeof APPEARANCES;
}

/** Accept or Decline. While it is the user's response, a label says so in its place. */
export function ResponseButton({ event, response }: ResponseButtonProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { queueAction } = useWrites();
  const { variant, icon, color } = APPEARANCES[response];

  if (findResponse(event, scope.userId) === response) {
    return (
      <View accessible role="status" style={styles.status}>
        <Icon name={icon} color={color} />
        <Text weight="semibold" color={color} style={styles.label}>
          {t(`calendar.responseStatuses.${response}`)}
        </Text>
      </View>
    );
  }
  return (
    <Button
      variant={variant}
      label={t(`calendar.responseActions.${response}`)}
      onPress={() => queueAction(buildEventResponse(scope, event, response))}
    />
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
