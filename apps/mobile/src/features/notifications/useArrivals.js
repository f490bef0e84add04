import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useConnection, useProfile } from '../../session';
import { useInbox, useOpenNotification } from './useInbox';

// The inbox shows it anyway, and at the gate a stray tap would leave a queue waiting.
const UNDISTURBED = ['Notifications', 'Scanner'];

/**
 * The notification that has just `arrived` in the open app. It comes by the live feed and by push
 * alike, and shows once. A tapped push opens its screen.
 */
export function useArrivals() {
  const { cues, pushChannel } = useConnection();
  const navigation = useNavigation();
  const isWanted = useProfile().data?.notificationsEnabled;
  const open = useOpenNotification();
  const newest = useInbox().data?.pages[0].items;
  const knownIds = useRef(new Set());
  const [arrivedId, setArrivedId] = useState(null);

  const hear = useEffectEvent(({ notificationId: id }) => {
    if (!id || knownIds.current.has(id)) return;
    knownIds.current.add(id);
    const isBusy = UNDISTURBED.includes(navigation.getCurrentRoute()?.name);
    if (isWanted && !isBusy && focusManager.isFocused()) setArrivedId(id);
  });
  useEffect(() => cues.subscribe((cue) => hear(cue)), [cues]);

  const receive = useEffectEvent(({ data, wasTapped }) => {
    if (!data?.id) return;
    if (wasTapped) {
      knownIds.current.add(data.id);
      open(data);
    }
    cues.set({ type: 'notification', notificationId: data.id });
  });
  useEffect(() => pushChannel?.onMessage((message) => receive(message)), [pushChannel]);

  return {
    arrived: newest?.find(({ id, isRead }) => id === arrivedId && !isRead),
    dismiss: () => setArrivedId(null),
    open,
  };
}
