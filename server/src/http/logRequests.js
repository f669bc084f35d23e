/** Logs the route's pattern, never the address, which may hold a link's signature. */
export const logRequests = logger => (req, res, next) => {
  const startedAt = performance.now();

  res.on('finish', () => {
    logger.info(
      {
        method: req.method,
        route: req.route?.path,
        status: res.statusCode,
        memberId: req.member?.id,
        ms: Math.round(performance.now() - startedAt),
      },
      'request',
    );
  });
  next();
};
