/** The root stack. Each screen draws its own header and has its own error boundary. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import Boundary from '../components/ui/Boundary';
import type { RootRoutes } from '../models/routes';

export const Stack = createNativeStackNavigator<RootRoutes>();

export const stackProps = {
    screenOptions: { headerShown: false },
    screenLayout: ({ children }: { children: ReactNode }) => <Boundary>{children}</Boundary>,
};
