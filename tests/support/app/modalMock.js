import PresetModal from '@react-native/jest-preset/jest/mocks/Modal';
import { Platform } from 'react-native';

/** Adds the `onDismiss` event, which iOS sends after the render that hides a modal. */
export default class Modal extends PresetModal {
  componentDidUpdate(previousProps) {
    if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) {
      this.dismissalTimer = setTimeout(() => this.props.onDismiss?.());
    }
  }

  componentWillUnmount() {
    clearTimeout(this.dismissalTimer);
  }
}
