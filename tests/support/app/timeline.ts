import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** Returns the post cards from top to bottom. FlashList recycles cells, so tree order differs. */
export function getCardsInOrder() {
  return screen
    .getAllByTestId('post-card')
    .sort((first, second) => getCellTop(first) - getCellTop(second));
}

function getCellTop(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent);
}
