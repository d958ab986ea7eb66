export const shadows = {
  resting: { boxShadow: '0 2px 8px rgba(74, 56, 20, 0.08)' },
  floating: { boxShadow: '0 6px 20px rgba(27, 36, 32, 0.18)' },
};
