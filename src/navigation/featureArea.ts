import type { ComponentType, PropsWithChildren } from 'react';
import type { HomeCardId } from '../domain/settings/homeCards';
import type { AreaRoutes, RouteProps, TabRoutes } from './routes';

/** What one area of the app contributes to the shell. */
export interface FeatureArea {
  screens?: { [Name in keyof AreaRoutes]?: ComponentType<RouteProps<Name>> };
  tabs?: Partial<Record<keyof TabRoutes, ComponentType>>;
  homeCards?: Partial<Record<HomeCardId, ComponentType>>;
  /** Banners above the cards on Home. Each renders nothing while it has nothing to say. */
  homeBanners?: ComponentType[];
  settingsSections?: ComponentType[];
  /** Wraps the navigator: for the area's context and its background work. */
  Provider?: ComponentType<PropsWithChildren>;
}
