import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useTranslation} from 'react-i18next';
import type {OrganizationEvent} from '../../../domain/event';
import {Button, Header, ListCard, QueryState, Screen, SectionHeader, Text} from '../../components/ui';
import {useEventsQuery} from '../../hooks/useEvents';
import type {StackScreenProps} from '../../navigation/types';
import {colors} from '../../theme';
import {CurrentEventCard} from './CurrentEventCard';
import {PastEventRow} from './PastEventRow';

function EventList({events}: {events: OrganizationEvent[]}): React.JSX.Element {
  const {t} = useTranslation();
  const currentEvent = events.find(({endedAt}) => endedAt === null);
  return (
    <>
      {currentEvent && <CurrentEventCard event={currentEvent} />}
      <SectionHeader title={t('events.past')} />
      {events.length > 1 ? (
        <ListCard>
          {events.map(
            ({endedAt, ...event}) => endedAt !== null && <PastEventRow key={event.id} {...event} endedAt={endedAt} />,
          )}
        </ListCard>
      ) : (
        <Text color={colors.secondaryText}>{t('events.noPast')}</Text>
      )}
    </>
  );
}

export default function EventsScreen({navigation}: StackScreenProps<'Events'>): React.JSX.Element {
  const {t} = useTranslation();
  const query = useEventsQuery();
  return (
    <Screen
      header={<Header title={t('events.title')} />}
      footer={
        <Button label={t('events.startNext')} icon={CalendarPlus} onPress={() => navigation.navigate('StartEvent')} />
      }>
      <QueryState query={query}>{events => <EventList events={events} />}</QueryState>
    </Screen>
  );
}
