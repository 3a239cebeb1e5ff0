import { DROP_PATH, HEART_PATH } from '../../../lib/theme/mark';

export function Brand() {
  return (
    <p className="brand">
      <svg viewBox="0 0 100 100" aria-hidden>
        <path fillRule="evenodd" d={DROP_PATH + HEART_PATH} />
      </svg>
      Kindose
    </p>
  );
}
