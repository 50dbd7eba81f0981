export { useSelector as useFocusedSelector } from 'react-redux';
