import type {
  EmergencyContact,
  MapPoint,
  PlanDocument,
  Resource,
  Site,
  SitePlan,
} from '../../../frontend/src/types/generated';
import { buildErrorBody, type FakeApiContext } from '../context';

/** A test changes these records directly. */
export interface ContentControls {
  site: Site;
  contacts: EmergencyContact[];
  mapPoints: MapPoint[];
  sitePlan: SitePlan;
  plans: PlanDocument[];
  /** The bytes of each image, by digest. */
  planImages: Record<string, Buffer>;
  resources: Resource[];
}

export function mountContentRoutes({ publicRouter, router }: FakeApiContext): ContentControls {
  const content: ContentControls = {
    site: {
      name: 'Northgate Works',
      securityPhone: '+441632960100',
      emergencyPhone: '999',
      phoneRegion: 'GB',
      timeZone: 'Europe/London',
      lat: 52.2053,
      lng: 0.1218,
      radiusM: 2000,
      escalationSeconds: 30,
      sso: {
        issuer: 'https://login.example.com',
        authorizationEndpoint: 'https://login.example.com/authorize',
        clientId: 'safety-alert',
        scopes: ['openid'],
        redirectUri: null,
      },
    },
    contacts: [],
    mapPoints: [],
    sitePlan: { type: 'FeatureCollection', features: [] },
    plans: [],
    planImages: {},
    resources: [],
  };

  publicRouter.get('/site', (_request, response) => response.json(content.site));
  router.get('/contacts', (_request, response) => response.json({ items: content.contacts }));
  router.get('/map-points', (_request, response) => response.json({ items: content.mapPoints }));
  router.get('/site-plan', (_request, response) => response.json(content.sitePlan));
  router.get('/plans', (_request, response) => response.json({ items: content.plans }));
  router.get('/plan-images/:digest', ({ params }, response) => {
    const bytes = content.planImages[params.digest];
    if (bytes) response.type('png').send(bytes);
    else response.status(404).json(buildErrorBody('not_found'));
  });
  router.get('/resources', (_request, response) => response.json({ items: content.resources }));
  router.get('/places', ({ query }, response) => {
    const text = String(query.q).toLowerCase();
    response.json({
      items: content.mapPoints.filter(({ name }) => name.toLowerCase().includes(text)),
    });
  });
  return content;
}
