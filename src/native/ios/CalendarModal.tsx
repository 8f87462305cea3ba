import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import {
  Button,
  Modal,
  PlatformColor,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import type { DatePickerProps } from '@/services';

/** The calendar also reports a change of month or year as a new date, so Done confirms it. */
export function CalendarModal({ initialDate, onClose }: DatePickerProps) {
  const [date, setDate] = useState(initialDate);
  const cancelPicking = () => onClose(null);

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={cancelPicking}
    >
      <View style={styles.backdrop} onAccessibilityEscape={cancelPicking}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={cancelPicking} />
        <View
          style={[
            styles.card,
            { backgroundColor: PlatformColor('secondarySystemGroupedBackground') },
          ]}
        >
          {/* In landscape, a phone is lower than the calendar with its buttons. */}
          <ScrollView alwaysBounceVertical={false} style={styles.calendar}>
            <DateTimePicker
              testID="calendar"
              mode="date"
              display="inline"
              value={date}
              onValueChange={(_event, nextDate) => setDate(nextDate)}
            />
          </ScrollView>
          <View style={styles.buttons}>
            <Button title="Cancel" onPress={cancelPicking} />
            <Button title="Done" onPress={() => onClose(date)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  card: { maxHeight: '90%', borderRadius: 20, padding: 8 },
  calendar: { flexGrow: 0 },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', padding: 4 },
});
