export const radii = {
  control: '10px',
  card: '12px',
  sheet: '20px',
};
