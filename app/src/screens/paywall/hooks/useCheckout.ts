import { useCallback, useEffect, useRef, useState } from 'react';
import { buyPro, fetchProducts, restorePro, type Product } from '@/stores/paywall.store';

type Task = 'purchase' | 'restore';

const PROBLEMS = {
  purchaseFailed: 'The purchase did not go through. Nothing was charged.',
  restoreFailed: 'The store could not be reached. Check your connection.',
  nothingFound: 'No active subscription was found.',
};

/** The store's products, and one purchase or restore at a time. */
export function useCheckout() {
  const [products, setProducts] = useState<Product[] | 'loading' | 'failed'>('loading');
  const [running, setRunning] = useState<Task | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  // State changes only with the next render, which a double tap can beat.
  const isRunning = useRef(false);

  const loadProducts = useCallback(
    () => void fetchProducts().then(setProducts, () => setProducts('failed')),
    [],
  );
  useEffect(loadProducts, [loadProducts]);

  async function run(task: Task, work: typeof restorePro) {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunning(task);
    setProblem(null);
    try {
      if ((await work()) === 'nothingFound') setProblem(PROBLEMS.nothingFound);
    } catch {
      setProblem(PROBLEMS[`${task}Failed`]);
    }
    isRunning.current = false;
    setRunning(null);
  }

  return {
    products,
    loadProducts,
    running,
    problem,
    buy: (product: Product) => void run('purchase', () => buyPro(product.id)),
    restore: () => void run('restore', restorePro),
  };
}
