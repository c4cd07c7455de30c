import { View } from 'react-native';

export function DatePicker(pickerProps) {
  return <View testID="date-picker" {...pickerProps} />;
}
