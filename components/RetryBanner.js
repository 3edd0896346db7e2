import Banner from './Banner';

/** Replaces one part of a screen when `query` could not load it. `subject` completes the title. */
export default function RetryBanner({ query, subject }) {
  return (
    <Banner
      icon="alert-circle-outline"
      title={`We couldn't load ${subject}`}
      actionLabel="Retry"
      onAction={() => query.refetch()}
    />
  );
}
