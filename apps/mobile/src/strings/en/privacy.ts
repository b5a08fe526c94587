export const privacy = {
  title: 'Privacy',
  whoSeesWhat: 'Who sees what',
  summary: 'Your routes are shown only to you',
  page: { title: 'Privacy policy', summary: 'What is kept, and how to have it deleted' },
  audiences: {
    you: {
      title: 'Only you',
      sees: 'Your trips, routes, speed charts, weekly scores, vehicles, coaching tips and working hours.',
    },
    managers: {
      title: 'Your managers',
      sees: 'Fleet averages, and how many drivers’ recording works. Each figure covers at least {{drivers}} drivers and names nobody.',
    },
    disputes: {
      title: 'If you dispute an event',
      sees: 'Your managers see your name, your reason and that one event: its time, speed, force and limit. Never the route or the place.',
    },
    colleagues: {
      title: 'If you join a challenge',
      sees: 'Everyone in your company may see your score, distance, rank and the share that you set aside. You can hide your name in Profile. Claiming a prize tells its managers your name.',
    },
    administrators: {
      title: 'Administrators',
      sees: 'Your name, e-mail address and role, and whether you have set the app up.',
    },
    nobody: {
      title: 'Never recorded',
      sees: 'Who you call, what is said, and which apps you use.',
    },
  },
  footnote:
    'Your data is kept on your company’s Fleet Driving server, and whoever runs that server can read its database. The map provider learns the area of a trip that you open.',
} as const;
