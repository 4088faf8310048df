import { CommonActions, useNavigation } from '@react-navigation/native';
import type { RecordReference } from '../utils/app-links';

type Routes = ReactNavigation.RootParamList;

export type StackRoute = {
  [Name in keyof Routes]: { name: Name; params: Routes[Name] };
}[keyof Routes];

export function getRecordRoute({ recordType, recordId }: RecordReference): StackRoute {
  switch (recordType) {
    case 'task':
      return { name: 'TaskDetail', params: { taskId: recordId } };
    case 'ticket':
      return { name: 'TicketDetail', params: { ticketId: recordId } };
    case 'event':
      return { name: 'EventDetail', params: { eventId: recordId } };
    case 'document':
      return { name: 'DocumentDetail', params: { documentId: recordId } };
    case 'process':
      return { name: 'ProcessDetail', params: { processId: recordId } };
    case 'claim':
      return { name: 'ClaimDetail', params: { claimId: recordId } };
    case 'vehicle':
      return { name: 'VehicleDetail', params: { vehicleId: recordId } };
  }
}

/** Returns a function that opens the detail screen of a record in the current domain. */
export function useOpenRecord(): (record: RecordReference) => void {
  const navigation = useNavigation();
  return (record) => {
    const { name, params } = getRecordRoute(record);
    navigation.dispatch(CommonActions.navigate(name, params));
  };
}
