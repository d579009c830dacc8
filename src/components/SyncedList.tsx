import type {FlashListProps} from '@shopify/flash-list';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {useSyncNow} from '../hooks/useSync';
import {List, useToast} from './ui';

/** A list of donors or pending items. Pulling it down sends the outbox and downloads changes. */
export function SyncedList<Item extends {id: string}>(props: FlashListProps<Item>): React.JSX.Element {
  const syncNow = useSyncNow();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return (
    <List
      keyExtractor={({id}) => id}
      refreshing={syncNow.isPending}
      onRefresh={() => syncNow.mutate(undefined, {onError: error => showToast(getErrorMessage(error), 'error')})}
      {...props}
    />
  );
}
