/** Navigation, typed with the app's routes. */
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootRoutes } from '../models/routes';

export function useRoutes() {
    return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
