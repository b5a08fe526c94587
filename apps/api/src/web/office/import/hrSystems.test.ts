import { expect, test } from 'vitest';
import { readStaffFile } from '../../../../test/staffFiles.ts';

// Made-up exports, each in another house style. In each, Edda works in Lyon and Otto has left.
const FILES = {
  'sections in its headings': `
Employee ID,Legal Name - First Name,Legal Name - Last Name,Email - Home,Email - Primary Work,Location,Active Status,Manager - Email
0071,Edda,Voss,e@home.example,edda@acme.example,Lyon,Yes,kim@acme.example
0072,Otto,Pike,o@home.example,otto@acme.example,Lyon,No,kim@acme.example`,
  'two kinds of status': `
Employee #,"Last name, First name",Employment Status,Status,Work Contact: Work Email,Reports To,Location
0071,"Voss, Edda",Full-Time,Active,edda@acme.example,Kim Lee,Lyon
0072,"Pike, Otto",Full-Time,Inactive,otto@acme.example,Kim Lee,Lyon`,
  'American dates and a rehire': `
File Number,Payroll Name,Home Department Description,Hire Date,Termination Date,Rehire Date,Work E-mail
0071,"Voss, Edda",Lyon,02/01/2019,11/30/2021,05/02/2024,edda@acme.example
0072,"Pike, Otto",Lyon,02/01/2019,01/04/2027,,otto@acme.example`,
  'a British payroll’s words': `
Works No.,Title,Forenames,Surname,NI Number,Marital Status,Branch,Licence End Date,Date Left,E-mail Address,Next of Kin Name
0071,Ms,Edda,Voss,QQ123456C,Separated,Lyon,01/02/2020,,edda@acme.example,Kim Voss
0072,Mr,Otto,Pike,QQ123457C,Single,Lyon,01/02/2030,30-Nov-26,otto@acme.example,Kim Pike`,
  'a directory’s attribute names': `
id,userPrincipalName,displayName,surname,givenName,employeeId,officeLocation,accountEnabled
a1,edda@acme.example,Edda Voss (Lyon),Voss,Edda,0071,Lyon,True
b2,otto@acme.example,Otto Pike (Lyon),Pike,Otto,0072,Lyon,False`,
  'notes in brackets': `
First Name [Required],Last Name [Required],Recovery Email,Email Address [Required],Status [READ ONLY],Employee ID,Department
Edda,Voss,e@home.example,edda@acme.example,Active,0071,Lyon
Otto,Pike,o@home.example,otto@acme.example,Archived,0072,Lyon`,
  'a database’s column names': `
EMP_NO|FIRST_NAME|LAST_NAME|MGR_EMAIL|EMAIL_ADDRESS|DEPOT_NAME|END_DATE
0071|Edda|Voss|kim@acme.example|edda@acme.example|Lyon|9999-12-31 00:00:00
0072|Otto|Pike|kim@acme.example|otto@acme.example|Lyon|2026-11-30 00:00:00`,
  'a row counter and a column for leavers': `
Drivers’ e-mail list,,,,,,
#,Clock No,Driver Name,Emergency Contact Name,Base,Company Email,Leaver?
1,0071,Edda Voss,Kim Voss,Lyon,edda@acme.example,N
2,0072,Otto Pike,Kim Pike,Lyon,otto@acme.example,Y`,
  'a French payroll’s words': `
Matricule;Civilité;Nom de naissance;Nom d'usage;Prénom;Libellé établissement;Statut;Date d'entrée;Date de sortie;E-mail personnel;E-mail professionnel
0071;Mme;Roy;Voss;Edda;Lyon;Non cadre;01/02/2019;;e@home.example;edda@acme.example
0072;M.;Pike;Pike;Otto;Lyon;Cadre;01/02/2019;30/11/2026;o@home.example;otto@acme.example`,
  'French sentences for headings': `
N° de salarié;Nom du responsable;Nom du salarié;Prénom du salarié;Courriel du responsable;Adresse électronique;Agence de rattachement;Date de fin de contrat
0071;Lee;Voss;Edda;kim@acme.example;edda@acme.example;Lyon;1er août 2027
0072;Lee;Pike;Otto;kim@acme.example;otto@acme.example;Lyon;30 nov. 2026`,
  'French statuses': `
Code salarié;NOM et Prénom;Équipe;Situation familiale;État;Mél. pro;Personne à prévenir
0071;Voss Edda;Lyon;Mariée;Congé parental;edda@acme.example;Kim Voss
0072;Pike Otto;Lyon;Célibataire;Sorti;otto@acme.example;Kim Pike`,
  'Canadian French': `
Numéro d'employé,Nom de famille,Prénom usuel,Lieu de travail,Courriel,Actif
0071,Voss,Edda,Lyon,edda@acme.example,Oui
0072,Pike,Otto,Lyon,otto@acme.example,Non`,
  'German words': `
Personalnummer;Name;Vorname;Standort;E-Mail-Adresse;Austrittsdatum
0071;Voss;Edda;Lyon;edda@acme.example;00.00.0000
0072;Pike;Otto;Lyon;otto@acme.example;30.11.2026`,
};

test.each(Object.entries(FILES))('a file with %s needs no correction', (_style, file) => {
  const [edda, otto] = readStaffFile(file);

  expect(edda).toEqual({
    line: expect.any(Number),
    displayName: 'Edda Voss',
    email: 'edda@acme.example',
    employeeNumber: '0071',
    team: 'Lyon',
    isManager: false,
  });
  expect(otto).toMatchObject({ displayName: 'Otto Pike', left: expect.any(String) });
});
