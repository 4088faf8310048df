import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarEvent } from '../../../api/events/event-queries';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { useDirectory } from '../../../contexts/domain';
import { compareNames } from '../../../utils/compare';
import { RESPONSE_TONES } from '../calendar-appearance';
import { countAcceptances } from '../calendar-entries';

const PAGE_SIZE = 30;

export function AttendeeSection({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const { getMemberName } = useDirectory();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const attendees = event.attendees
    .map((attendee) => ({ ...attendee, name: getMemberName(attendee.userId) }))
    .sort((left, right) => compareNames(left.name, right.name));

  return (
    <>
      <SectionHeader
        title={t('calendar.fields.attendees')}
        detail={t('calendar.goingOfTotal', {
          count: countAcceptances(event),
          total: attendees.length,
        })}
      />
      <Card>
        {attendees.slice(0, visibleCount).map(({ userId, name, response }) => (
          <ListRow
            key={userId}
            accessible
            title={name}
            leading={<MemberAvatar userId={userId} size={32} />}
            trailing={
              <Badge label={t(`calendar.responses.${response}`)} tone={RESPONSE_TONES[response]} />
            }
          />
        ))}
        {attendees.length > visibleCount && (
          <Button
            variant="text"
            label={t('common.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </>
  );
}
