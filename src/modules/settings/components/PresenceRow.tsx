import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Presence } from '../../../api/directory';
import { buildPresenceUpdate } from '../../../api/profile';
import { Icon } from '../../../components/Icon';
import { ValueRow } from '../../../components/lists/ValueRow';
import { PRESENCE_COLORS } from '../../../components/MemberAvatar';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../contexts/session';
import { useWrites } from '../../../hooks/useWrites';

const PRESENCES: Presence[] = ['available', 'busy', 'away', 'off'];

export function PresenceRow(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { queueAction } = useWrites();
  const [isOpen, setIsOpen] = useState(false);
  const presenceLabel = t(`common.presence.${user.presence}`);
  const options = PRESENCES.map((presence) => ({
    value: presence,
    label: t(`common.presence.${presence}`),
    description: t(`settings.presence.descriptions.${presence}`),
    leading: <Icon name="ellipse" size={16} color={PRESENCE_COLORS[presence]} />,
  }));
  return (
    <>
      <ValueRow
        icon="radio-outline"
        label={t('settings.presence.label')}
        value={presenceLabel}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="ellipse" size={12} color={PRESENCE_COLORS[user.presence]} />
        <Text weight="medium">{presenceLabel}</Text>
      </ValueRow>
      {isOpen && (
        <OptionSheet
          title={t('settings.presence.label')}
          options={options}
          value={user.presence}
          onChange={(presence) => queueAction(buildPresenceUpdate(user, presence))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
