import useConfirm from '../../../components/useConfirm';

/** Gives `save(send, values)`, which asks before saving over a clash. Null when the answer is no. */
export default function useOverlapQuestion() {
  const confirm = useConfirm();

  return async (send, values) => {
    const { data, error } = await send(values);
    if (!error) return data;
    if (error.code !== 'overlap') throw error;

    const isSure = await confirm({
      title: 'These jobs overlap',
      warning: error.message,
      yes: 'Save anyway',
      no: 'Choose another time',
    });
    return isSure ? send({ ...values, allowOverlap: true }).unwrap() : null;
  };
}
