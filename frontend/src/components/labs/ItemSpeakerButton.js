import { useEffect } from 'react';

import { useReadAloud } from '../../hooks/readAloud';
import SpeakerButton from '../speech/SpeakerButton';

/** Reads a briefing item aloud, and stops when `item` changes. */
export default function ItemSpeakerButton({ item }) {
  const { isReading, toggleReading, stopReading } = useReadAloud({
    id: item.id,
    title: item.heading,
    markdown: item.body,
  });

  useEffect(() => stopReading, [stopReading]);

  return <SpeakerButton color="text" isReading={isReading} onPress={toggleReading} />;
}
