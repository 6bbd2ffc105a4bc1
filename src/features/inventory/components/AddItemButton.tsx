import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import type { Choice } from '@/components/overlay/ChoiceSheet';
import { useOverlays } from '@/components/overlay/useOverlays';
import { Touchable } from '@/components/Touchable';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { colors, radius, sizes } from '@/theme';

const BUTTON_SIZE = 56;

/** The bottom padding that lets content scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * sizes.gutter;

const ADD_CHOICES: Choice<'ItemEditor' | 'Scanner'>[] = [
  {
    value: 'ItemEditor',
    title: 'Add manually',
    subtitle: 'Type a name and a quantity',
    icon: 'create-outline',
  },
  {
    value: 'Scanner',
    title: 'Scan',
    subtitle: 'Point the camera at a barcode',
    icon: 'barcode-outline',
  },
];

export function AddItemButton() {
  const overlays = useOverlays();
  const navigation = useRootNavigation();

  async function chooseEntryMethod(): Promise<void> {
    const routeName = await overlays.choose({
      title: 'Add supplies',
      choices: ADD_CHOICES,
    });
    if (routeName) {
      navigation.navigate(routeName);
    }
  }

  return (
    <Touchable
      aria-label="Add supplies"
      onPress={chooseEntryMethod}
      style={styles.button}
    >
      <Icon name="add" size={30} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: sizes.gutter,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    // Separates the button from the rows that scroll beneath it.
    boxShadow: `0 0 0 5px ${colors.background}`,
  },
});
