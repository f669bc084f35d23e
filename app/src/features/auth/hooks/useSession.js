import { useSelector } from 'react-redux';

export const useMember = () => useSelector(state => state.session.member);

export const useCompany = () => useSelector(state => state.session.company);
