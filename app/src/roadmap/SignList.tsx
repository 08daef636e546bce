import { getFirstMeasure, getPrintedNumber, type Roadmap } from '@tactus/core';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { ListCard } from '../components/Card';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { describeSign, type BarSign } from './barSigns';

interface SignListProps {
  numbering: Roadmap;
  signs: BarSign[];
  onRemove: (sign: BarSign) => void;
}

export function SignList({ numbering, signs, onRemove }: SignListProps) {
  return (
    <ListCard>
      {signs.map((sign, index) => {
        const printedNumber = getPrintedNumber(numbering, getFirstMeasure(numbering) + sign.measureIndex);
        return (
          <ListRow
            key={index}
            title={describeSign(sign)}
            subtitle={`Measure ${printedNumber}`}
            action={
              <IconButton
                label={`Remove ${describeSign(sign)} from measure ${printedNumber}`}
                icon={Trash2}
                color="muted"
                onPress={() => onRemove(sign)}
              />
            }
          />
        );
      })}
    </ListCard>
  );
}
