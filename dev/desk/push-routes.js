/** The dev app's in-memory PushChannel collects its messages here. */
export async function pushRoutes(desk, { push }) {
  desk.post('/push/:token/collect', ({ params }) => push.collect(params.token));
}
