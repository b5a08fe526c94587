import type { AdviceBook } from './TipWords.ts';

export const frAdvice: AdviceBook = {
  general: {
    three_second_gap:
      'Quand le véhicule qui vous précède passe un panneau, comptez jusqu’à trois avant de le passer à votre tour. Avec cet écart, lever le pied suffit le plus souvent.',
    look_far_ahead:
      'Regardez loin, jusqu’au troisième ou quatrième véhicule devant vous. Dès que ses feux stop s’allument, levez le pied.',
    stale_green_light:
      'Un feu vert depuis un moment va bientôt changer. Levez le pied en approchant, pour que l’orange ne vous surprenne pas.',
    full_cup: {
      km: 'Démarrez comme si une tasse pleine était posée sur le tableau de bord. Comptez lentement jusqu’à cinq pour atteindre 25\u00A0km/h.',
      miles:
        'Démarrez comme si une tasse pleine était posée sur le tableau de bord. Comptez lentement jusqu’à cinq pour atteindre 15\u00A0mph.',
    },
    wait_for_gap:
      'Aux intersections, attendez de pouvoir vous insérer tranquillement. S’il faut accélérer à fond, laissez passer et prenez l’occasion suivante.',
    next_reason_to_slow:
      'Avant d’accélérer, cherchez la prochaine raison de ralentir. Si vous en voyez une, prenez juste l’élan nécessaire pour y arriver.',
    brake_before_bend:
      'Finissez de freiner tant que les roues sont droites, et ne réaccélérez qu’en voyant la sortie du virage.',
    slower_roundabouts: {
      km: 'Cette semaine, abordez chaque rond-point 5\u00A0km/h moins vite que d’habitude. La force latérale varie avec le carré de la vitesse\u00A0: un petit écart change beaucoup.',
      miles:
        'Cette semaine, abordez chaque rond-point 3\u00A0mph moins vite que d’habitude. La force latérale varie avec le carré de la vitesse\u00A0: un petit écart change beaucoup.',
    },
    look_through_bend:
      'Portez le regard vers la sortie du virage et tournez le volant d’un seul geste souple. Si vous devez corriger en cours de route, entrez moins vite la prochaine fois.',
    check_at_signs:
      'Vérifiez votre vitesse à chaque panneau, et soyez à la nouvelle limite en le passant, pas après.',
    set_limiter:
      'Activez le limiteur ou le régulateur dès que la route se dégage. Sans obstacle devant soi, la vitesse monte toute seule.',
    leave_earlier: {
      km: 'Partez cinq minutes plus tôt pour votre rendez-vous le plus serré. Rouler 10\u00A0km à 90\u00A0km/h au lieu de 80 fait gagner moins d’une minute.',
      miles:
        'Partez cinq minutes plus tôt pour votre rendez-vous le plus serré. Rouler 5\u00A0miles à 55\u00A0mph au lieu de 50 fait gagner moins d’une minute.',
    },
    set_up_first:
      'Réglez l’itinéraire et la musique avant de partir, puis laissez le téléphone et suivez le guidage vocal.',
    driving_mode:
      'Activez le mode conduite de votre téléphone\u00A0: les messages attendront en silence votre prochain arrêt.',
    out_of_reach: {
      km: 'Mettez le téléphone hors de portée avant de partir. À 50\u00A0km/h, un coup d’œil de deux secondes, c’est 28\u00A0mètres à l’aveugle.',
      miles:
        'Mettez le téléphone hors de portée avant de partir. À 30\u00A0mph, un coup d’œil de deux secondes, c’est 88\u00A0pieds à l’aveugle.',
    },
    voicemail:
      'Laissez la messagerie répondre et rappelez à votre prochain arrêt. Peu d’appels sont urgents au point de ne pas pouvoir attendre.',
    ring_ahead:
      'Annoncez votre heure d’arrivée avant de partir\u00A0: personne n’aura besoin de vous appeler en route.',
    automatic_reply:
      'Programmez une réponse automatique indiquant que vous conduisez et que vous rappellerez. Vos interlocuteurs s’y feront vite.',
    name_hazards:
      'Pour garder l’œil, nommez à voix haute chaque danger pendant cinq minutes d’un trajet cette semaine. Une route familière retrouve ainsi tous ses détails.',
    take_breaks:
      'La fatigue s’attaque d’abord aux bonnes habitudes. Les longues journées, faites une pause d’un quart d’heure toutes les deux heures, avant d’en ressentir le besoin.',
    check_tyres:
      'Une conduite souple repose sur de bons pneus. Prenez deux minutes cette semaine pour vérifier leur pression et leur usure.',
  },
  inContext: {
    braking: {
      day: 'De jour, on traverse, on se gare et on déboîte davantage. Près des commerces et des écoles, lâchez tôt l’accélérateur et gardez le pied devant le frein.',
      night:
        'La nuit, les dangers se voient plus tard. Roulez à une vitesse qui vous permet de vous arrêter en douceur dans la zone éclairée par vos phares.',
      weekday:
        'Sur vos trajets de travail, repérez le carrefour où vous freinez fort le plus souvent, et commencez à ralentir un lampadaire plus tôt.',
      weekend:
        'Le week-end, beaucoup de conducteurs cherchent leur route. Laissez une seconde d’écart en plus, pour ne pas subir leurs hésitations.',
      clear:
        'Sur route sèche, tout le monde est tenté de suivre de près. Gardez trois secondes d’écart, même quand l’adhérence semble parfaite.',
      rain: 'Une route mouillée peut doubler votre distance de freinage. Dès que les essuie-glaces fonctionnent, laissez au moins quatre secondes d’écart.',
      snow: 'Sur la neige, il peut falloir dix fois plus de distance pour s’arrêter. Ralentissez bien plus tôt, surtout au frein moteur.',
      fog: 'Dans le brouillard, ne vous accrochez pas aux feux du véhicule qui précède. Prenez de la distance et ralentissez jusqu’à pouvoir vous arrêter dans la zone visible.',
      fluid:
        'Après une longue portion dégagée, on se croit moins rapide qu’on ne l’est. Regardez le compteur à l’approche d’une sortie ou d’un carrefour, et ralentissez tôt.',
      dense:
        'Dans les bouchons, gardez de l’espace et roulez lentement, à allure régulière, au lieu de recoller puis de vous arrêter. L’écart absorbe les à-coups.',
    },
    acceleration: {
      night:
        'Les rues vides invitent à démarrer vite, mais un piéton vêtu de sombre se voit mal. Traversez chaque carrefour en douceur avant d’accélérer.',
      weekday:
        'Quand le planning est serré, comptez jusqu’à cinq en démarrant. Partir vite ne fait souvent qu’allonger l’attente au feu suivant.',
      weekend:
        'Soignez votre premier démarrage du week-end, tout en douceur. Il donne souvent le ton du reste du trajet.',
      rain: 'Le marquage au sol et les plaques d’égout glissent sous la pluie. Attendez que les roues soient droites, puis accélérez progressivement.',
      snow: 'Sur la neige, démarrez du bout du pied, en seconde ou en mode hiver si vous l’avez. Des roues qui patinent ne dirigent plus.',
      fog: 'Dans le brouillard, une éclaircie peut cesser sans prévenir. Accélérez lentement, en gardant de quoi vous arrêter dans la zone visible.',
      fluid:
        'Sur route dégagée, utilisez toute la voie d’insertion ou la ligne droite pour prendre de la vitesse, sans enfoncer la pédale plus qu’à moitié.',
      dense:
        'Quand la file repart, laissez l’écart se creuser et suivez en douceur. Un trafic qui repart d’un coup s’arrête souvent aussitôt.',
    },
    cornering: {
      night:
        'Les phares éclairent tout droit alors que la route tourne. La nuit, abordez chaque virage comme s’il se resserrait juste hors de vue.',
      weekday: {
        km: 'Les virages familiers se prennent un peu plus vite chaque semaine. Choisissez-en un sur votre tournée et prenez-le toujours 5\u00A0km/h moins vite.',
        miles:
          'Les virages familiers se prennent un peu plus vite chaque semaine. Choisissez-en un sur votre tournée et prenez-le toujours 3\u00A0mph moins vite.',
      },
      weekend:
        'Sur les routes que vous connaissez moins, fiez-vous aux panneaux de danger et aux chevrons, et ralentissez avant de tourner.',
      rain: 'Sous la pluie, les traces de carburant rendent les ronds-points glissants. Ralentissez avant d’y entrer, et gardez cette allure jusqu’à la sortie.',
      snow: 'Sur la neige, ne demandez aux pneus qu’une chose à la fois\u00A0: freinez en ligne droite, tournez, et ensuite seulement accélérez.',
      fog: 'Le brouillard cache à quel point un virage est serré. Suivez la ligne du bord de la route et ralentissez avant la courbe.',
      fluid:
        'Sans personne devant pour vous ralentir, choisissez vous-même votre vitesse en virage. Rien ne doit glisser ni pencher dans le véhicule.',
      dense:
        'Dans un trafic chargé, placez-vous tôt dans la bonne voie et ne vous engagez que si vous pouvez le faire sans vous presser.',
    },
    speeding: {
      night:
        'La nuit, les repères manquent pour estimer sa vitesse. Regardez le compteur plus souvent, ou activez le limiteur pour le retour.',
      weekday:
        'Si vous prenez du retard, arrêtez-vous pour prévenir, puis respectez la limite. Un excès de vitesse ne fait gagner qu’une minute ou deux.',
      weekend:
        'Le week-end, les routes calmes accueillent plus de cyclistes et de promeneurs. Activez le limiteur en sortant de la ville.',
      clear:
        'Par beau temps, la vitesse paraît sans danger, mais vous ne réagissez pas plus vite. Ces jours-là, laissez le limiteur tenir la limite pour vous.',
      rain: {
        km: 'La limite est un maximum prévu pour une route sèche. Dès que les essuie-glaces fonctionnent, roulez au moins 10\u00A0km/h en dessous.',
        miles:
          'La limite est un maximum prévu pour une route sèche. Dès que les essuie-glaces fonctionnent, roulez au moins 5\u00A0mph en dessous.',
      },
      snow: 'Sur la neige, même la limite est bien trop rapide. Choisissez une vitesse qui vous permet de vous arrêter sans freiner fort.',
      fog: 'Le brouillard donne l’impression d’aller moins vite. Fiez-vous au compteur, et gardez de quoi vous arrêter dans la zone visible.',
      fluid:
        'Sur route dégagée, la vitesse monte sans qu’on le remarque. Activez le limiteur ou le régulateur dès que le trafic s’éclaircit.',
      dense:
        'À la sortie d’un bouchon, ne cherchez pas à rattraper le temps perdu. Vérifiez la limite quand la route se dégage, et tenez-vous-y.',
    },
    phone: {
      night:
        'Un écran lumineux gêne votre vision nocturne bien après que vous avez relevé les yeux. Activez «\u00A0Ne pas déranger\u00A0» avant de rouler de nuit.',
      weekday:
        'Le travail peut attendre le prochain arrêt. Prévenez le bureau que vous ne répondez qu’en stationnement, et prenez deux minutes à chaque arrêt pour le faire.',
      weekend:
        'Fixez votre programme avant de partir, et confiez le téléphone à un passager si vous en avez un.',
      rain: 'Sous la pluie, il vous faut toute la distance disponible pour vous arrêter. Pour prévenir d’un retard, garez-vous d’abord en lieu sûr.',
      snow: 'La neige exige vos deux mains et toute votre attention. Consultez l’état des routes et passez vos appels avant de partir.',
      fog: 'Dans le brouillard, un véhicule à l’arrêt n’apparaît qu’au dernier moment. Mettez le téléphone en silencieux jusqu’à l’arrivée.',
      fluid: {
        km: 'Une route facile rend le téléphone tentant, mais à 90\u00A0km/h vous parcourez 25\u00A0mètres par seconde. Lancez quelque chose à écouter avant de partir.',
        miles:
          'Une route facile rend le téléphone tentant, mais à 60\u00A0mph vous parcourez 88\u00A0pieds par seconde. Lancez quelque chose à écouter avant de partir.',
      },
      dense:
        'Un bouchon semble un moment sans risque pour le téléphone, or beaucoup de chocs arrière s’y produisent. Attendez d’avoir stationné.',
    },
  },
};
