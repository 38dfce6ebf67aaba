export const lightColors = {
  page: "#F8FAFC",
  surface: "#FFFFFF",
  hairline: "#E2E8F0",
  outline: "#64748B",
  heading: "#0F172A",
  body: "#334155",
  muted: "#475569",
  primary: "#2563EB",
  onPrimary: "#FFFFFF",
  link: "#1E40AF",
  land: "#E2E8F0",
  road: "#FFFFFF",
  water: "#93C5FD",
  tones: {
    info: { ink: "#1E40AF", fill: "#DBEAFE" },
    success: { ink: "#14532D", fill: "#DCFCE7" },
    warning: { ink: "#78350F", fill: "#FFFBEB" },
    error: { ink: "#991B1B", fill: "#FEF2F2" },
  },
};

export const darkColors = {
  page: "#0F172A",
  surface: "#1E293B",
  hairline: "#334155",
  outline: "#94A3B8",
  heading: "#F8FAFC",
  body: "#E2E8F0",
  muted: "#CBD5E1",
  primary: "#60A5FA",
  onPrimary: "#0F172A",
  link: "#93C5FD",
  land: "#0F172A",
  road: "#475569",
  water: "#172554",
  tones: {
    info: { ink: "#93C5FD", fill: "#172554" },
    success: { ink: "#86EFAC", fill: "#052E16" },
    warning: { ink: "#FCD34D", fill: "#451A03" },
    error: { ink: "#FCA5A5", fill: "#450A0A" },
  },
};

export const tagColors = {
  red: { ink: "#FFFFFF", fill: "#991B1B" },
  orange: { ink: "#020617", fill: "#FB923C" },
  yellow: { ink: "#020617", fill: "#FDE047" },
  green: { ink: "#020617", fill: "#22C55E" },
  blue: { ink: "#FFFFFF", fill: "#1E40AF" },
  purple: { ink: "#020617", fill: "#C084FC" },
  pink: { ink: "#020617", fill: "#F9A8D4" },
  brown: { ink: "#FFFFFF", fill: "#713F12" },
};

export const cameraColors = { ink: "#FFFFFF", fill: "#000000" };

export const scrim = "rgba(2, 6, 23, 0.6)";

/** A tag's ink and fill, or neutral ones when there is no tag. */
export const paintFor = (colorTag, colors) =>
  tagColors[colorTag] ?? { ink: colors.heading, fill: colors.hairline };
