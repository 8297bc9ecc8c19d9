/** Covers its parent for a moment after it mounts, and takes the second half of a double tap. */
import { StyleSheet, View } from 'react-native';

import { useSettled } from './useSettled';

export default function Shield() {
    return useSettled() ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
