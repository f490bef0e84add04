function unlessDismissed(error) {
  if (error.name !== 'AbortError') throw error;
}

/** Many desktop browsers have no share sheet, so there the link is copied. */
export async function shareLink({ text, url }) {
  if (navigator.share) await navigator.share({ text, url }).catch(unlessDismissed);
  else await navigator.clipboard.writeText(url);
  return { wasCopied: !navigator.share };
}
