export const tabRoute = null;

export const stackRoutes = [];
