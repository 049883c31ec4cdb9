"""Breed suggestions by species, mixed breeds first. A pet's breed is free text."""

from wagdesk.pets.models import Species

DOG_BREEDS = """
Mixed breed, Airedale Terrier, Akita, Alaskan Malamute, American Bulldog, American Staffordshire Terrier,
Aussiedoodle, Australian Cattle Dog, Australian Shepherd, Basenji, Basset Hound, Beagle, Belgian Malinois,
Bernedoodle, Bernese Mountain Dog, Bichon Frise, Bloodhound, Border Collie, Border Terrier, Boston Terrier,
Boxer, Brittany, Bull Terrier, Bulldog, Cairn Terrier, Cane Corso, Cavalier King Charles Spaniel, Cavapoo,
Chihuahua, Chow Chow, Cockapoo, Cocker Spaniel, Collie, Corgi, Coton de Tulear, Dachshund, Dalmatian,
Doberman Pinscher, English Setter, English Springer Spaniel, French Bulldog, German Shepherd,
German Shorthaired Pointer, Golden Retriever, Goldendoodle, Great Dane, Great Pyrenees, Greyhound, Havanese,
Irish Setter, Jack Russell Terrier, Labradoodle, Labrador Retriever, Lhasa Apso, Maltese, Maltipoo, Mastiff,
Miniature Pinscher, Miniature Poodle, Miniature Schnauzer, Newfoundland, Old English Sheepdog, Papillon,
Pekingese, Pit Bull, Pomeranian, Poodle, Portuguese Water Dog, Pug, Rhodesian Ridgeback, Rottweiler,
Saint Bernard, Samoyed, Schnauzer, Scottish Terrier, Shar-Pei, Shetland Sheepdog, Shiba Inu, Shih Tzu,
Siberian Husky, Staffordshire Bull Terrier, Standard Poodle, Toy Poodle, Vizsla, Weimaraner,
West Highland White Terrier, Wheaten Terrier, Whippet, Yorkshire Terrier
"""

CAT_BREEDS = """
Domestic Shorthair, Domestic Medium Hair, Domestic Longhair, Mixed breed, Abyssinian, American Shorthair,
Balinese, Bengal, Birman, Bombay, British Shorthair, Burmese, Cornish Rex, Devon Rex, Exotic Shorthair,
Himalayan, Maine Coon, Manx, Norwegian Forest Cat, Oriental Shorthair, Persian, Ragamuffin, Ragdoll,
Russian Blue, Savannah, Scottish Fold, Siamese, Siberian, Sphynx, Tonkinese, Turkish Angora
"""

OTHER_BREEDS = "Rabbit, Angora Rabbit, Chinchilla, Ferret, Guinea Pig, Hamster, Hedgehog, Parrot, Tortoise"


def split_names(names: str) -> list[str]:
    return [name.strip() for name in names.split(",")]


BREEDS_BY_SPECIES = {
    Species.DOG: split_names(DOG_BREEDS),
    Species.CAT: split_names(CAT_BREEDS),
    Species.OTHER: split_names(OTHER_BREEDS),
}
