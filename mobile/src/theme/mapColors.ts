/** The base map is quiet, in the page's own blues, so that markers and pins carry the colour. */
export interface MapColors {
  land: string;
  water: string;
  park: string;
  district: string;
  building: string;
  street: string;
  mainRoad: string;
  roadEdge: string;
  border: string;
  label: string;
}

export const MAP_COLORS: Record<'light' | 'dark', MapColors> = {
  light: {
    land: '#e2eaf1',
    water: '#b3d6ee',
    park: '#c8e5d5',
    district: '#dbe4ed',
    building: '#d1dce7',
    street: '#ffffff',
    mainRoad: '#fffbeb',
    roadEdge: '#c9d5e1',
    border: '#9fb1c2',
    label: '#51647a',
  },
  dark: {
    land: '#0a1f33',
    water: '#0f3a5c',
    park: '#0b3038',
    district: '#0d253c',
    building: '#132f49',
    street: '#234461',
    mainRoad: '#315777',
    roadEdge: '#081a2b',
    border: '#456582',
    label: '#8fa6bd',
  },
};
