import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { StatusPanel } from '../../../components/status/StatusPanel';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { describeResult } from '../describeResult';
import { ConnectionStepList } from './ConnectionStepList';
import { DeviceCard } from './DeviceCard';
import type { ConnectionResult } from '../../../otoscope/checkConnection';
import type { JSX } from 'react';

export function ConnectionResultPanel({
  result,
}: {
  result: ConnectionResult;
}): JSX.Element {
  const { icon, title, message, advice } = describeResult(result);
  const isCompatible = result.kind === 'compatible';

  useAnnouncement(`${title}. ${message}`);

  return (
    <>
      <StatusPanel
        icon={icon}
        title={title}
        message={message}
        tone={isCompatible ? 'neutral' : 'warning'}
      />
      {isCompatible ? (
        <ConnectionStepList />
      ) : (
        <ListGroup>
          {advice.map((step, stepIndex) => (
            <ListRow key={step.title} icon={stepIndex + 1} {...step} />
          ))}
        </ListGroup>
      )}
      {'identity' in result && <DeviceCard identity={result.identity} />}
    </>
  );
}
