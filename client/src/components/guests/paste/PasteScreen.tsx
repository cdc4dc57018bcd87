import { type ReactElement, useState } from 'react';

import type { ParseResult } from '@/lib/guestImport/types';
import type { PeopleTarget } from '@/store/people';

import { PasteInputStep } from './PasteInputStep';
import { PasteReviewStep } from './PasteReviewStep';

export function PasteScreen({ target }: { target: PeopleTarget }): ReactElement {
  const [result, setResult] = useState<ParseResult | null>(null);
  return result ? (
    <PasteReviewStep target={target} result={result} onEdit={() => setResult(null)} />
  ) : (
    <PasteInputStep target={target} onParsed={setResult} />
  );
}
