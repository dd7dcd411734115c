import {View} from 'react-native';
import {DividedList} from './Card';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

/** A sheet that selects one of `options` (`[{value, label, description?}]`) and then closes. */
export function OptionSheet({isVisible, title, options, value, onSelect, onDismiss}) {
  return (
    <Sheet isVisible={isVisible} title={title} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title}>
        <DividedList>
          {options.map(option => (
            <ListRow
              key={option.label}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              trailing={option.value === value ? <Icon name="check" color="primary" /> : null}
              onPress={() => {
                onDismiss();
                onSelect(option.value);
              }}
            />
          ))}
        </DividedList>
      </View>
    </Sheet>
  );
}
