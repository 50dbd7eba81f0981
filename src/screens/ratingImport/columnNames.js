export const NOT_IMPORTED = 'Not imported';

export const getColumnName = ({ heading, index }) =>
  heading || `Column ${index + 1}`;
