export const GoogleMap = (): null => null;
