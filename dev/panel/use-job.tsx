import { useState } from 'react';
import { messageOf } from '../../src/model/errors';
import type { Progress } from '../traffic/play';
import { PanelButton } from './controls';

/** Runs one long job at a time. `status` shows its progress, then the sentence that it ends with. */
export function useJob() {
  const [running, setRunning] = useState<AbortController | null>(null);
  const [percent, setPercent] = useState(0);
  const [outcome, setOutcome] = useState('');

  async function start(job: (progress: Progress) => Promise<string>) {
    const controller = new AbortController();
    setRunning(controller);
    setPercent(0);
    setOutcome('');
    const report = (share: number) => setPercent(Math.round(share * 100));
    setOutcome(await job({ signal: controller.signal, report }).catch(messageOf));
    setRunning(null);
  }

  const status = (
    <>
      {running && (
        <div className="buttons">
          <progress aria-label="Progress" max={100} value={percent} />
          <PanelButton onClick={() => running.abort()}>Finish now</PanelButton>
        </div>
      )}
      <output>{outcome}</output>
    </>
  );
  return { start, status, isRunning: running !== null };
}
