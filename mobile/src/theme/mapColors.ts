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
    land: '#e9f0f5',
    water: '#b3d6ee',
    park: '#cde8d9',
    district: '#e1e9f1',
    building: '#d5dfe9',
    street: '#ffffff',
    mainRoad: '#fffdf4',
    roadEdge: '#ccd8e3',
    border: '#9fb1c2',
    label: '#51647a',
  },
  dark: {
    land: '#0c263d',
    water: '#031423',
    park: '#0d3640',
    district: '#102c46',
    building: '#16344f',
    street: '#234461',
    mainRoad: '#315777',
    roadEdge: '#0a2034',
    border: '#456582',
    label: '#9db2c7',
  },
};
