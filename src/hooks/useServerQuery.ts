/** Reads a route as the player. Its query key is `[name, input]`. */
import { useQuery } from '@tanstack/react-query';

import type { RouteInput, RouteName } from '../../contract/routes';
import { usePlayer } from './usePlayer';

interface Options {
    enabled?: boolean;
    refetchInterval?: number | false;
    staleTime?: number;
}

export function useServerQuery<Name extends RouteName>(name: Name, input: RouteInput<Name>, options?: Options) {
    const { api } = usePlayer();
    return useQuery({ queryKey: [name, input], queryFn: () => api(name, input), ...options });
}
