import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { PairingStep } from './PairingStep';

export function PairingApplyStep({ onApplied }: { onApplied: () => void }) {
  return (
    <PairingStep
      stepNumber={3}
      title="Put your patch on"
      message="Fill, prime and apply it as the maker instructs. No insulin flows until the next step."
      footer={<Button label="My patch is on" onPress={onApplied} />}
    >
      <RowGroup>
        <Row
          icon="eyedrop"
          tone="insulin"
          title="Fill"
          detail="Use the insulin in your care plan"
        />
        <Row icon="water" tone="insulin" title="Prime" detail="Only while it’s off your body" />
        <Row icon="bandage" title="Apply" detail="On clean, dry skin, away from the last site" />
      </RowGroup>
    </PairingStep>
  );
}
