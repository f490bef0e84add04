const frame = { flex: 1, width: '100%', border: 0 };

/**
 * The gateway's card page. It has no return to report: it sends the whole window back, and the
 * app starts again at `pay/:orderId`.
 */
export function CardPage({ url, title }) {
  return <iframe src={url} title={title} allow="payment" style={frame} />;
}
