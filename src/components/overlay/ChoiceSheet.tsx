import { Icon } from '../Icon';
import { ListCard } from '../ListCard';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from './Sheet';

export interface Choice<Value> extends Pick<
  ListRowProps,
  'title' | 'icon' | 'tone'
> {
  value: Value;
  subtitle?: string;
}

export interface ChoiceOptions<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  /** Makes the choices radio buttons, and checks this one. */
  selectedValue?: Value;
}

interface ChoiceSheetProps<Value> extends ChoiceOptions<Value> {
  onClose(value: Value | null): void;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  selectedValue,
  onClose,
}: ChoiceSheetProps<Value>) {
  const isRadioGroup = selectedValue !== undefined;
  return (
    <Sheet title={title} onDismiss={() => onClose(null)}>
      <ListCard>
        {choices.map(({ value, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            role={isRadioGroup ? 'radio' : 'button'}
            aria-checked={isRadioGroup ? value === selectedValue : undefined}
            trailing={
              value === selectedValue && (
                <Icon name="checkmark" color="primary" />
              )
            }
            onPress={() => onClose(value)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
