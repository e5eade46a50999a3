import { useEffect, useState } from 'react';

import type { ExplanationTopic } from '../../assistant/explanation/explanationTopic';
import { useServices } from '../../services/ServicesProvider';

/** Paces the stream at reading speed, since the assistant composes the whole text at once. */
const CHUNK_INTERVAL_MS = 20;

export interface ExplanationStream {
  text: string;
  status: 'streaming' | 'finished' | 'failed';
  stopStreaming: () => void;
}

/** Streams the explanation of the topic given at mount. */
export function useExplanation(initialTopic: ExplanationTopic): ExplanationStream {
  const { assistant } = useServices();
  const [topic] = useState(initialTopic);
  const [text, setText] = useState('');
  const [status, setStatus] = useState<ExplanationStream['status']>('streaming');

  useEffect(() => {
    if (status !== 'streaming') return;
    let isCancelled = false;

    async function readChunks(): Promise<void> {
      let receivedText = '';
      for await (const chunk of assistant.explain(topic)) {
        if (isCancelled) return;
        receivedText += chunk;
        setText(receivedText);
        await new Promise((resolve) => setTimeout(resolve, CHUNK_INTERVAL_MS));
      }
      setStatus('finished');
    }

    readChunks().catch(() => setStatus('failed'));
    return () => {
      isCancelled = true;
    };
  }, [assistant, topic, status]);

  return { text, status, stopStreaming: () => setStatus('finished') };
}
