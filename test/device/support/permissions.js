const permission = (status, canAskAgain) => ({
  status,
  canAskAgain,
  granted: status === "granted",
  expires: "never",
});

export const GRANTED = permission("granted", true);
export const UNDETERMINED = permission("undetermined", true);
export const DENIED_FOR_NOW = permission("denied", true);
export const DENIED_FOR_GOOD = permission("denied", false);
