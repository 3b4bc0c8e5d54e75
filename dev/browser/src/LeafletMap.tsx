export const LeafletMap = (): null => null;
